import type {Clipboard} from '../../src/platform/Clipboard';

export class FakeClipboard implements Clipboard {
    text = '';

    setText(text: string): void {
        this.text = text;
    }
}
