@import 'pdfjs-dist/legacy/web/pdf_viewer.css';

:root {
    color-scheme: only light;
}

body {
    margin: 0;
    background: #e5e7eb;
}

#scroller {
    position: absolute;
    inset: 0;
    overflow: auto;
    outline: none;
    touch-action: pan-x pan-y;
}

/* Room for the app's zoom bar below the last page. */
.pdfViewer {
    padding: 8px 0 72px;
}

.pdfViewer.removePageBorders .page {
    margin: 0 auto 8px;
    box-shadow: 0 1px 3px rgb(17 24 39 / 15%);
}

.marker {
    text-align: center;
    position: absolute;
    z-index: 5;
    display: grid;
    place-items: center;
    box-sizing: border-box;
    overflow: hidden;
    border: 2px dashed #4f46e5;
    border-radius: 4px;
    background: rgb(238 242 255 / 80%);
    color: #4f46e5;
    font:
        700 12px system-ui,
        sans-serif;
    pointer-events: none;
}
