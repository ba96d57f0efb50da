import { useEffect, useState } from 'react';
import { Type } from '../common/Type.js';

const twoDigits = (number) => String(Math.floor(number)).padStart(2, '0');

export const CallTimer = ({ call: { answeredAt, skewMs }, ...props }) => {
    const [now, setNow] = useState(Date.now);
    useEffect(() => {
        const timer = setInterval(() => setNow(Date.now()), 1000);
        return () => clearInterval(timer);
    }, []);

    const seconds = Math.max(0, now - skewMs - Date.parse(answeredAt)) / 1000;
    const hours = seconds >= 3600 ? `${Math.floor(seconds / 3600)}:` : '';
    return (
        <Type role="timer" {...props}>
            {`${hours}${twoDigits((seconds / 60) % 60)}:${twoDigits(seconds % 60)}`}
        </Type>
    );
};
