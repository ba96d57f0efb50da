import { pdfOf, signAs, startSigning } from '../../server/test/support/signing.js';

export async function seedSigning({ people: { mai, priya, grace, jonas } }) {
    const contract = await pdfOf({
        words: 'Carrier contract\n\nDeliveries to dock 2, Monday to Friday.\nPayment within thirty days.',
    });
    await signAs(
        priya,
        await startSigning(priya, [priya, mai, grace], contract, 'Carrier agreement.pdf'),
    );

    const handover = await pdfOf({
        words: 'Equipment handover\n\nOne scanner and one locker key.',
    });
    await signAs(jonas, await startSigning(mai, [jonas], handover, 'Equipment handover.pdf'));
}
