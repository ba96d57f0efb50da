/** For each page rotation: fractions as shown (from the top left) to fractions of the unturned page (from its bottom left). */
const TO_PAGE = {
    0: (x, y) => [x, 1 - y],
    90: (x, y) => [y, x],
    180: (x, y) => [1 - x, y],
    270: (x, y) => [1 - y, 1 - x],
};

const edgesOf = ({ x, y, width, height }) => [
    Math.min(x, x + width),
    Math.min(y, y + height),
    Math.max(x, x + width),
    Math.max(y, y + height),
];
const spanning = ([x1, y1], [x2, y2]) => edgesOf({ x: x1, y: y1, width: x2 - x1, height: y2 - y1 });

/** Converts between a page as a reader sees it, turned and cropped, and PDF coordinates. */
export function spaceOf(page) {
    const [media, crop] = [page.getMediaBox(), page.getCropBox()].map(edgesOf);
    const [left, bottom] = [0, 1].map((edge) => Math.max(media[edge], crop[edge]));
    const [right, top] = [2, 3].map((edge) => Math.min(media[edge], crop[edge]));
    const [width, height] = [right - left, top - bottom];
    const rotation = ((page.getRotation().angle % 360) + 360) % 360;
    // Each of these mappings is its own inverse.
    const turn = TO_PAGE[rotation];

    function toPoint(x, y) {
        const [across, up] = turn(x, y);
        return [left + across * width, bottom + up * height];
    }
    const toShown = (x, y) => turn((x - left) / width, (y - bottom) / height);

    return {
        rotation,
        shownSize: rotation % 180 ? [height, width] : [width, height],
        toRect: (box) =>
            spanning(toPoint(box.x, box.y), toPoint(box.x + box.width, box.y + box.height)),
        toBox(rect) {
            const [x, y, x2, y2] = spanning(
                toShown(rect.x, rect.y),
                toShown(rect.x + rect.width, rect.y + rect.height),
            );
            return { x, y, width: x2 - x, height: y2 - y };
        },
    };
}
