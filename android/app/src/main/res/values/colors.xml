<resources>
    <color name="cloche_background">#FBF6EE</color>
    <color name="cloche_primary">#BF3617</color>
    <color name="cloche_icon_background">#BF3617</color>
</resources>
