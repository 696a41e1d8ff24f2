:root {
    color-scheme: light dark;
    font-family: -apple-system, BlinkMacSystemFont, 'Segoe UI', sans-serif;
    -webkit-font-smoothing: antialiased;
}

body {
    margin: 0;
}

.device {
    position: fixed;
    inset: 0;
    overflow: clip;
}

/* On a phone, a multiline input grows with its text. */
.device textarea {
    field-sizing: content;
}

.device * {
    scrollbar-width: none;
}

/* A phone draws no focus ring around a text field. */
.device :is(input, textarea):focus {
    outline: none;
}

.layer {
    position: absolute;
    inset: 0;
    display: flex;
    flex-direction: column;
    isolation: isolate;
}

.layer.covered {
    visibility: hidden;
    opacity: 0;
}

.layer.overlay {
    pointer-events: none;
}

.layer.overlay > * {
    pointer-events: auto;
}

.screen-content {
    display: flex;
    flex: 1;
    flex-direction: column;
    min-height: 0;
    overflow: clip;
}

.status-bar {
    position: absolute;
    inset: 0 0 auto;
    display: flex;
    align-items: center;
    gap: 5px;
    padding: 0 28px 0 38px;
    font-size: 15px;
    font-weight: 600;
    pointer-events: none;
}

.status-bar-clock {
    flex: 1;
}

.status-bar-clock::before {
    content: '9:41';
}

.top-bar {
    display: flex;
    align-items: center;
    height: 48px;
    padding: 0 6px;
}

.top-bar-title {
    display: flex;
    flex-direction: column;
    flex: 1;
    min-width: 0;
}

.top-bar-title:first-child {
    padding-left: 10px;
}

.top-bar h1 {
    margin: 0;
    overflow: hidden;
    font-weight: 600;
    text-overflow: ellipsis;
    white-space: nowrap;
}

.top-bar > button,
.tab-bar button {
    display: flex;
    align-items: center;
    justify-content: center;
    border: 0;
    background: none;
    font: inherit;
    font-weight: 600;
    cursor: pointer;
}

.top-bar > button {
    min-width: 44px;
    height: 44px;
    padding: 0 10px;
    font-size: 15px;
}

.top-bar > button:is(:active, :disabled),
.tab-bar button:active {
    opacity: 0.45;
}

.tab-bar {
    display: flex;
    border-top: 1px solid;
}

.tab-bar button {
    flex: 1;
    flex-direction: column;
    gap: 3px;
    height: 49px;
    padding: 4px 0 0;
    font-size: 11px;
}

.bar-icon {
    flex: none;
    width: 24px;
    height: 24px;
    background: currentColor;
    mask-position: center;
    mask-repeat: no-repeat;
    mask-size: contain;
}
