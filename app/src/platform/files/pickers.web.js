import { asPicked } from './blobs.web.js';
import { scaledDown } from './photos.web.js';

function choose({ multiple = false, accept = '' }) {
    const input = document.createElement('input');
    Object.assign(input, { type: 'file', multiple, accept, hidden: true });
    // Safari loses the choice made in an input that is not in the page.
    document.body.append(input);
    return new Promise((resolve) => {
        input.onchange = input.oncancel = () => resolve([...input.files]);
        input.click();
    }).finally(() => input.remove());
}

export const pickers = {
    files: async ({ multiple }) => (await choose({ multiple })).map((file) => asPicked(file)),
    async photos({ multiple, scaleDown }) {
        const picked = [];
        for (const file of await choose({ multiple, accept: 'image/*,.heic,.heif' })) {
            picked.push(asPicked(scaleDown ? await scaledDown(file) : file, file.name));
        }
        return picked;
    },
};
