import {type ReactElement, useRef, useState} from 'react';

import {getErrorMessage} from '../../../src/entities/ErrorMessage';
import type {PermissionName} from '../../../src/platform/Permissions';
import {type DeviceSettings, PERMISSION_NAMES, readDeviceSettings} from '../deviceSettings';
import {requestSessionToken} from './emailCodes';
import {LatestCode} from './LatestCode';

const TEST_LOGINS = [
    {title: 'Cook', email: 'cook@cloche.test'},
    {title: 'New member', email: 'new@cloche.test'},
    {title: 'Moderator', email: 'moderator@cloche.test'},
    {title: 'Admin', email: 'admin@cloche.test'},
];

const PERMISSION_LABELS: Record<PermissionName, string> = {
    camera: 'Deny camera',
    microphone: 'Deny microphone',
    photoLibrary: 'Deny photos',
    notifications: 'Deny notifications',
};

const FONT_SCALES = [1, 1.35, 1.5, 2];

/** The phone frame, and the development controls beside it. */
export function DesktopPage(): ReactElement {
    const frameRef = useRef<HTMLIFrameElement>(null);
    const [settings, setSettings] = useState(readDeviceSettings);
    const [signInError, setSignInError] = useState<string | null>(null);

    async function signIn(email: string): Promise<void> {
        try {
            const token = await requestSessionToken(email);
            frameRef.current?.contentWindow?.location.replace(`/?${new URLSearchParams({token})}`);
            setSignInError(null);
        } catch (error) {
            setSignInError(getErrorMessage(error));
        }
    }

    function updateSettings(changes: Partial<DeviceSettings>): void {
        frameRef.current?.contentWindow?.previewControls?.updateSettings(changes);
        setSettings(readDeviceSettings());
    }

    function setPermissionDenied(name: PermissionName, isDenied: boolean): void {
        const otherNames = settings.deniedPermissions.filter(deniedName => deniedName !== name);
        updateSettings({deniedPermissions: isDenied ? [...otherNames, name] : otherNames});
    }

    return (
        <div className="desktop-page">
            <iframe ref={frameRef} title="Cloche" src={`/${location.search}`} />
            <aside className="panel">
                <h1>Cloche preview</h1>
                <h2>Test logins</h2>
                {TEST_LOGINS.map(({title, email}) => (
                    <button key={email} type="button" onClick={() => signIn(email)}>
                        {title} <small>{email}</small>
                    </button>
                ))}
                {signInError !== null && <p role="alert">{signInError}</p>}
                <h2>Latest emailed code</h2>
                <LatestCode />
                <h2>Device</h2>
                <label>
                    <input
                        type="checkbox"
                        checked={settings.isOffline}
                        onChange={event => updateSettings({isOffline: event.target.checked})}
                    />
                    Offline
                </label>
                <label>
                    Text size
                    <select
                        value={settings.fontScale}
                        onChange={event => updateSettings({fontScale: Number(event.target.value)})}>
                        {FONT_SCALES.map(fontScale => (
                            <option key={fontScale} value={fontScale}>{`${Math.round(fontScale * 100)}%`}</option>
                        ))}
                    </select>
                </label>
                {PERMISSION_NAMES.map(name => (
                    <label key={name}>
                        <input
                            type="checkbox"
                            checked={settings.deniedPermissions.includes(name)}
                            onChange={event => setPermissionDenied(name, event.target.checked)}
                        />
                        {PERMISSION_LABELS[name]}
                    </label>
                ))}
                <button type="button" onClick={() => frameRef.current?.contentWindow?.location.reload()}>
                    Restart app
                </button>
            </aside>
        </div>
    );
}
