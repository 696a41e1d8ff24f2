import type {SharedLink, Sharing} from '../../src/platform/Sharing';

export class FakeSharing implements Sharing {
    readonly sharedLinks: SharedLink[] = [];

    async shareLink(link: SharedLink): Promise<void> {
        this.sharedLinks.push(link);
    }
}
