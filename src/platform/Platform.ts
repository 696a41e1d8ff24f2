import type {Clipboard} from './Clipboard';
import type {Configuration} from './Configuration';
import type {CrashReporter} from './CrashReporter';
import type {DeviceInformation} from './DeviceInformation';
import type {FileStore} from './FileStore';
import type {ImageResizer} from './ImageResizer';
import type {KeyValueStorage} from './KeyValueStorage';
import type {Links} from './Links';
import type {MediaPicker} from './MediaPicker';
import type {NativeViews} from './NativeViews';
import type {Navigator} from './Navigator';
import type {NetworkStatus} from './NetworkStatus';
import type {OidcClient} from './OidcClient';
import type {Permissions} from './Permissions';
import type {PushGatewayFactory} from './PushGateway';
import type {SecureStorage} from './SecureStorage';
import type {Sharing} from './Sharing';

/** Every native capability of the app. The entry point builds it and passes it to `startApp`. */
export interface Platform {
    navigator: Navigator;
    configuration: Configuration;
    device: DeviceInformation;
    secureStorage: SecureStorage;
    keyValueStorage: KeyValueStorage;
    files: FileStore;
    network: NetworkStatus;
    permissions: Permissions;
    mediaPicker: MediaPicker;
    imageResizer: ImageResizer;
    sharing: Sharing;
    clipboard: Clipboard;
    links: Links;
    oidc: OidcClient;
    crashReporter: CrashReporter;
    createPushGateway: PushGatewayFactory;
    views: NativeViews;
}
