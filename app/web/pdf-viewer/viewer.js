import {
    AnnotationEditorType,
    AnnotationMode,
    PixelsPerInch,
    TouchManager,
} from 'pdfjs-dist/legacy/build/pdf.mjs';
import { EventBus, PDFLinkService, PDFViewer } from 'pdfjs-dist/legacy/web/pdf_viewer.mjs';
import { openDocument, receiveBytes } from './document.js';
import { obey, tell } from './host.js';
import './viewer.css';

const MAX_ZOOM = 8;
// The most that pdf.js zooms to.
const MAX_SCALE = 25;
const MEASURED_PAGES = 10;
const MARGIN = 8;
const SHARPEN_AFTER_MS = 300;

const container = document.getElementById('scroller');
const eventBus = new EventBus();
const linkService = new PDFLinkService({ eventBus, ignoreDestinationZoom: true });
// With no scripting manager, a PDF's own scripts never run. Forms are drawn, but not editable.
const viewer = new PDFViewer({
    container,
    eventBus,
    linkService,
    annotationMode: AnnotationMode.ENABLE,
    annotationEditorMode: AnnotationEditorType.DISABLE,
    removePageBorders: true,
    maxCanvasPixels: 2 ** 23,
});
linkService.setViewer(viewer);

let pageWidth = null;
let fittedScale = null;

// Measuring every page would mean reading the whole file.
async function widestOfFirstPages(pdf) {
    const count = Math.min(pdf.numPages, MEASURED_PAGES);
    const pages = Array.from({ length: count }, (_, at) => pdf.getPage(at + 1));
    const scale = PixelsPerInch.PDF_TO_CSS_UNITS;
    const read = (await Promise.allSettled(pages)).filter(({ value }) => value);
    return Math.max(...read.map(({ value }) => value.getViewport({ scale }).width));
}

function fitWidth() {
    if (!viewer.pagesCount || !container.clientWidth) return;
    fittedScale = Math.min((container.clientWidth - 2 * MARGIN) / pageWidth, MAX_SCALE);
    viewer.currentScale = fittedScale;
}

function zoom({ factor, origin }) {
    const wanted = viewer.currentScale * factor;
    if (wanted <= fittedScale) return fitWidth();
    const scaleFactor = Math.min(wanted, fittedScale * MAX_ZOOM) / viewer.currentScale;
    const middle = [container.clientWidth / 2, container.clientHeight / 2];
    viewer.updateScale({ scaleFactor, origin: origin ?? middle, drawingDelay: SHARPEN_AFTER_MS });
}

const marker = document.createElement('div');
Object.assign(marker, { className: 'marker', textContent: 'Your signature' });
let markedPlace = null;

function drawMarker() {
    const page = markedPlace && viewer.getPageView(markedPlace.page - 1)?.div;
    if (!page) return marker.remove();
    const { x: left, y: top, width, height } = markedPlace;
    for (const [side, fraction] of Object.entries({ left, top, width, height })) {
        marker.style[side] = `${fraction * 100}%`;
    }
    page.append(marker);
}

async function open({ length, initialPage }) {
    eventBus.on('pagesinit', () => {
        const pageCount = viewer.pagesCount;
        fitWidth();
        container.scrollTop = 0;
        if (initialPage)
            viewer.currentPageNumber = initialPage === 'last' ? pageCount : initialPage;
        tell('loaded', { pageCount });
    });
    try {
        const pdf = await openDocument(length);
        pageWidth = await widestOfFirstPages(pdf);
        viewer.setDocument(pdf);
        linkService.setDocument(pdf);
        await viewer.firstPagePromise;
    } catch (error) {
        tell('failed', { problem: error.name === 'PasswordException' ? 'locked' : 'damaged' });
    }
}

container.addEventListener('click', (event) => {
    const link = event.target.closest('a:not([href^="#"])');
    if (link) {
        event.preventDefault();
        return tell('link', { url: link.href });
    }
    const page = event.target.closest('.page');
    if (!page) return;
    const { left, top, width, height } = page.getBoundingClientRect();
    const [x, y] = [(event.clientX - left) / width, (event.clientY - top) / height];
    tell('tap', { page: Number(page.dataset.pageNumber), x, y });
});

// A pinch on a trackpad arrives as a turn of the wheel with Ctrl held.
container.addEventListener(
    'wheel',
    (event) => {
        if (!event.ctrlKey) return;
        event.preventDefault();
        zoom({ factor: Math.exp(-event.deltaY / 200), origin: [event.clientX, event.clientY] });
    },
    { passive: false },
);

let unappliedPinch = 1;
new TouchManager({
    container,
    signal: new AbortController().signal,
    onPinching(origin, before, now) {
        // pdf.js rounds its scale to hundredths, which would swallow a slow pinch's small steps.
        const scale = viewer.currentScale;
        zoom({ factor: (unappliedPinch *= now / before), origin });
        if (viewer.currentScale !== scale) unappliedPinch = 1;
    },
    onPinchEnd: () => (unappliedPinch = 1),
});

let lastWidth = 0;
new ResizeObserver(() => {
    if (container.offsetWidth && container.offsetWidth !== lastWidth) fitWidth();
    lastWidth = container.offsetWidth || lastWidth;
    viewer.update();
}).observe(container);

eventBus.on('pagechanging', ({ pageNumber }) => tell('page', { page: pageNumber }));
// Drawing a page afresh empties it.
eventBus.on('pagerendered', drawMarker);

obey({
    open,
    zoom,
    bytes: receiveBytes,
    goTo: ({ page }) => (viewer.currentPageNumber = page),
    mark({ place }) {
        markedPlace = place;
        drawMarker();
    },
});
tell('ready');
