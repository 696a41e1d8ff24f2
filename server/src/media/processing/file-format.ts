/** Number of leading bytes that the functions of this file inspect. */
export const FILE_HEADER_BYTES = 64;

/** Names of the only ffmpeg demuxers that are given a user's file. */
export type VideoDemuxer = 'mov' | 'webm';

const QUICKTIME_FIRST_ATOMS = ['ftyp', 'moov', 'mdat', 'wide', 'free', 'skip'];

/** Accepts JPEG, PNG and WebP, which keeps sharp's other decoders (SVG, TIFF, HEIF) away from users' files. */
export function isSupportedPhoto(header: Buffer): boolean {
    const signature = header.toString('latin1', 0, FILE_HEADER_BYTES);
    return (
        signature.startsWith('\xff\xd8\xff') ||
        signature.startsWith('\x89PNG\r\n\x1a\n') ||
        (signature.startsWith('RIFF') && signature.startsWith('WEBP', 8))
    );
}

export function findVideoDemuxer(header: Buffer): VideoDemuxer | null {
    const signature = header.toString('latin1', 0, FILE_HEADER_BYTES);
    if (QUICKTIME_FIRST_ATOMS.includes(signature.slice(4, 8))) {
        return 'mov';
    }
    return signature.startsWith('\x1a\x45\xdf\xa3') && signature.includes('webm') ? 'webm' : null;
}
