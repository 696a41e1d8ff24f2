import {type ReactElement, useEffect, useState} from 'react';

import {type EmailCode, fetchLatestCode} from './emailCodes';

const POLL_INTERVAL_MS = 1500;

export function LatestCode(): ReactElement {
    const [latestCode, setLatestCode] = useState<EmailCode | null>(null);

    useEffect(() => {
        const timer = setInterval(
            () => fetchLatestCode().then(setLatestCode, () => setLatestCode(null)),
            POLL_INTERVAL_MS,
        );
        return () => clearInterval(timer);
    }, []);

    if (latestCode === null) {
        return <p>Sign in with any address, and its code appears here.</p>;
    }
    return (
        <p>
            <output>{latestCode.code}</output>
            {latestCode.email}
        </p>
    );
}
