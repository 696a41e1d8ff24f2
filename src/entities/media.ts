export interface Media {
    type: 'photo' | 'video';
    url: string;
    posterUrl: string;
    cardUrl: string;
    thumbnailUrl: string;
    width: number;
    height: number;
    dominantColor: string;
    durationSec: number | null;
}
