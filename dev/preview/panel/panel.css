.desktop-page {
    display: flex;
    align-items: center;
    justify-content: center;
    gap: 48px;
    min-height: 100vh;
    background: light-dark(#d9d2c5, #2f261f);
    color: light-dark(#231a14, #f7efe4);
    font-size: 14px;
}

.desktop-page iframe {
    flex: none;
    width: 390px;
    height: clamp(568px, 100vh - 48px, 844px);
    border: 8px solid #0d0a08;
    border-radius: 48px;
    box-shadow: 0 24px 60px rgb(0 0 0 / 25%);
}

.panel {
    display: grid;
    gap: 8px;
    width: 260px;
}

.panel h1 {
    margin: 0;
    font-family: Fraunces-SemiBold, serif;
}

.panel h2 {
    margin: 16px 0 0;
    font-size: 11px;
    letter-spacing: 0.6px;
    text-transform: uppercase;
}

.panel p {
    margin: 0;
    overflow-wrap: anywhere;
}

.panel button {
    padding: 10px 14px;
    border: 0;
    border-radius: 14px;
    background: light-dark(#fbf6ee, #16110e);
    color: inherit;
    font: inherit;
    font-weight: 600;
    text-align: left;
    cursor: pointer;
}

.panel small {
    display: block;
    font-weight: 400;
}

.panel output {
    display: block;
    font-size: 24px;
    font-weight: 600;
    letter-spacing: 4px;
    user-select: all;
}

.panel label {
    display: flex;
    align-items: center;
    gap: 8px;
}

.panel [role='alert'] {
    color: light-dark(#a8282f, #ff8f8f);
}
