import { useCallback, useState } from 'react';

/** `[element, show]`. `show(Sheet, props)` renders that sheet, in place of any other, until it closes. */
export function useSheet() {
    const [shown, setShown] = useState(null);
    const show = useCallback((Component, props) => {
        const sheet = { Component, props };
        sheet.close = () => setShown((current) => (current === sheet ? null : current));
        setShown(sheet);
    }, []);
    return [shown && <shown.Component {...shown.props} onClose={shown.close} />, show];
}
