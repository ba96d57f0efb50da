@import '@fontsource/roboto/400.css';
@import '@fontsource/roboto/500.css';
@import '@fontsource/roboto/700.css';
@import '@fontsource/roboto/800.css';

@font-face {
    font-family: MaterialDesignIcons;
    src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
    font-display: block;
}

html,
body,
#root {
    height: 100%;
    margin: 0;
}

body {
    background: #cbd5e1;
    overflow: hidden;
}

/* A phone-width column on a wide window. */
#root {
    display: flex;
    max-width: 480px;
    margin: 0 auto;
    overflow: hidden;
    background: #f8fafc;
}

/* A field shows its focus by its own border. */
input:focus,
textarea:focus {
    outline: none;
}

/* A screen behind another keeps its layout, as on a phone. Without one its lists lose their place. */
[aria-hidden='true'][style*='display: none'] {
    display: flex !important;
    visibility: hidden;
}
