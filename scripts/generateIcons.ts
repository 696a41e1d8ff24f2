import {writeBarIcons} from './icons/writeBarIcons';

async function generateIcons(): Promise<void> {
    await writeBarIcons();
}

generateIcons();
