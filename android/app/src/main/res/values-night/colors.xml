<resources>
    <color name="cloche_background">#16110E</color>
    <color name="cloche_primary">#FF8360</color>
</resources>
