export default async function samples({ member, SECRET }) {
    const params = { id: (await member.addFile(`${SECRET} notes.txt`, SECRET)).id };
    return {
        'GET /search': { query: { q: SECRET, type: 'file' } },
        'GET /files/:id/thumbnail': { params },
        'GET /files/:id/preview': { params },
        'GET /files/:id/text': { params },
        'POST /scans': { body: { uploadIds: [await member.upload(SECRET)], name: 'Scan.pdf' } },
    };
}
