import { PDFDocument, rgb, StandardFonts } from '@cantoo/pdf-lib';
import sharp from 'sharp';

/** Each page is a heading and its paragraphs. */
async function pdf(...pages) {
    const document = await PDFDocument.create();
    const regular = await document.embedFont(StandardFonts.Helvetica);
    const bold = await document.embedFont(StandardFonts.HelveticaBold);
    for (const [heading, ...paragraphs] of pages) {
        const page = document.addPage();
        const top = page.getHeight();
        const band = { y: top - 120, width: page.getWidth(), height: 120 };
        page.drawRectangle({ ...band, color: rgb(0.2, 0.25, 0.55) });
        page.drawText(heading, { x: 56, y: top - 76, size: 26, font: bold, color: rgb(1, 1, 1) });
        const body = { x: 56, y: top - 170, size: 13, font: regular, maxWidth: 480 };
        page.drawText(paragraphs.join('\n\n'), { ...body, lineHeight: 20 });
    }
    return document.save();
}

function floorPlan() {
    const colours = ['#5b8def', '#f2b84b', '#58b88a'];
    const racks = Array.from({ length: 15 }, (_, index) => {
        const [column, row] = [index % 5, Math.floor(index / 5)];
        const place = `x="${90 + column * 210}" y="${90 + row * 220}"`;
        return `<rect ${place} width="170" height="160" rx="12" fill="${colours[row]}"/>`;
    });
    const walls =
        '<rect width="1200" height="800" fill="#f4f1ea" stroke="#333" stroke-width="40"/>';
    const svg = `<svg width="1200" height="800">${walls}${racks.join('')}</svg>`;
    return sharp(Buffer.from(svg)).png().toBuffer();
}

const handbook = (days) =>
    pdf(
        ['Staff handbook', 'Welcome to Sample Logistics. Core hours are 09:00 to 15:00.'],
        ['Leave', `Everyone has ${days} days of paid leave a year.`, 'Ask two weeks ahead.'],
        ['Expenses', 'Claim within thirty days, with a photo of the receipt.'],
    );

export async function seedDocuments({ people }) {
    const { mai, jonas, lan, tom, priya, omar, grace } = people;
    const folder = (person, name, parentId) => person.post('/folders', { name, parentId });
    const add = async (person, { id }, name, content) =>
        person.addFile(name, await content, { folderId: id });
    const share = (owner, { kind, id }, { id: userId }, role) =>
        owner.post(`/${kind}s/${id}/grants`, { userId, role });

    const policies = await folder(grace, 'Policies', 'company');
    const book = await add(grace, policies, 'Staff handbook.pdf', handbook(26));
    const uploadId = await grace.upload(await handbook(28));
    await grace.post(`/files/${book.id}/versions`, { uploadId, baseVersion: 1 });
    const fire = pdf(['Fire safety', 'Leave by the east stairs, and meet in the car park.']);
    await add(grace, policies, 'Fire safety.pdf', fire);
    const forms = await folder(priya, 'Forms', 'company');
    await add(priya, forms, 'Mileage log.csv', 'Date,From,To,Kilometres\n');

    const contracts = await folder(mai, 'Contracts');
    const suppliers = await folder(mai, 'Suppliers', contracts.id);
    const lease = pdf(['Warehouse lease', 'The term is three years.', 'Rent is due monthly.']);
    await add(mai, contracts, 'Warehouse lease.pdf', lease);
    await add(mai, suppliers, 'Pallet supply terms.pdf', pdf(['Pallet supply', 'Net 30 days.']));
    await share(mai, contracts, lan, 'editor');
    await share(mai, contracts, priya, 'viewer');
    await add(lan, contracts, 'Hợp đồng Đà Nẵng.txt', 'Giao hàng trong vòng ba mươi ngày.');
    await add(mai, {}, 'Audit notes.txt', 'Count aisle C twice.\nCheck the forklift certificates.');
    await mai.delete(`/files/${(await add(mai, {}, 'Old rota.txt', 'Replaced.')).id}`);

    const quarter = await folder(priya, 'Quarter close');
    const budget = 'Team,Budget,Spent\nOperations,48000,41250\nFinance,12000,9800\n';
    await add(priya, quarter, 'Budget.csv', budget);
    await share(priya, quarter, omar, 'editor');
    await share(priya, quarter, mai, 'viewer');

    const team = (await mai.list('/conversations')).find(({ title }) => title === 'Operations');
    const teamFolder = { id: team.folderId };
    const plan = await add(tom, teamFolder, 'Warehouse floor plan.png', floorPlan());
    await add(
        jonas,
        teamFolder,
        'Rota.csv',
        'Day,Early,Late\nMonday,Jonas,Tom\nTuesday,Lan,Jonas\n',
    );

    for (const person of [mai, jonas, lan]) {
        await person.must('GET', `/files/${book.id}/content`);
        await person.put(`/files/${plan.id}/star`, { starred: true });
    }
    await mai.put(`/folders/${contracts.id}/star`, { starred: true });
}
