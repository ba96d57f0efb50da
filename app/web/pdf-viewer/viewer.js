import {
    AnnotationEditorType,
    AnnotationMode,
    PixelsPerInch,
} from 'pdfjs-dist/legacy/build/pdf.mjs';
import { EventBus, PDFLinkService, PDFViewer } from 'pdfjs-dist/legacy/web/pdf_viewer.mjs';
import { openDocument, receiveBytes } from './document.js';
import { obey, tell } from './host.js';
import { watchPinches } from './pinches.js';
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

/** Keeps the point of the page that is at `origin` where it is. Says whether the step was used. */
function zoom({ factor, origin = [container.clientWidth / 2, container.clientHeight / 2] }) {
    const scale = viewer.currentScale;
    const wanted = Math.min(scale * factor, fittedScale * MAX_ZOOM);
    const [x, y] = origin;
    const page =
        document.elementFromPoint(x, y)?.closest('.page') ??
        viewer.getPageView(viewer.currentPageNumber - 1).div;
    const before = page.getBoundingClientRect();

    if (wanted <= fittedScale) fitWidth();
    else viewer.updateScale({ scaleFactor: wanted / scale, drawingDelay: SHARPEN_AFTER_MS });

    const after = page.getBoundingClientRect();
    const growth = after.width / before.width;
    container.scrollBy(
        after.left + (x - before.left) * growth - x,
        after.top + (y - before.top) * growth - y,
    );
    return viewer.currentScale !== scale || wanted !== scale * factor || wanted <= fittedScale;
}

const marker = document.createElement('div');
Object.assign(marker, { className: 'marker', textContent: 'Sign here' });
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

watchPinches(container, zoom);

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
