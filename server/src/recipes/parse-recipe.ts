const LINE_BREAK = /[\n\v\f\u0085\u2028\u2029]/;
const ZERO_WIDTH_SPACES = /[\u200B\u2060\uFEFF]/g;

const LIST_MARKERS = [
    // Bullets and checkboxes. Word pastes its bullets as private-use characters.
    /[•‣⁃∙·●○◦▪▫■□▢☐☑✓✔✅▶►➤→・\uF0A7\uF0B7]\uFE0F?|\[[ x]?\]/,
    // A dash before a temperature is a minus sign, and a leading asterisk may open emphasis.
    /[-–—](?!\d+ ?°)|\*(?= |[^*]*$)|\+(?= )/,
    /[①-⑳]|\d\uFE0F?\u20E3/,
    /step ?\d{1,2}(?: ?[.:)](?!\d)|(?= |$))/,
    // "1." and "(1)", but not the quantities "1.5" and "1:2".
    /\(?\d{1,2}(?:\.?\)|[.:](?!\d)|、)/,
];
const LEADING_LIST_MARKERS = new RegExp(`^(?:(?:${LIST_MARKERS.map(({source}) => source).join('|')}) ?)+`, 'i');

const INGREDIENTS_HEADING = /^ingredients?:?$/i;
const METHOD_HEADING = /^(?:method|directions|instructions|preparation|steps):?$/i;

function splitLines(text: string, heading: RegExp): string[] {
    return text
        .split(LINE_BREAK)
        .map(line => line.replace(ZERO_WIDTH_SPACES, '').replace(/\s+/g, ' ').trim())
        .filter(line => line !== '' && !heading.test(line));
}

function removeListMarkers(lines: string[]): string[] {
    return lines.map(line => line.replace(LEADING_LIST_MARKERS, '')).filter(line => line !== '');
}

/** A number without punctuation could be a quantity, so it is a marker only when all lines count up from 1. */
function removeSequenceNumbers(lines: string[]): string[] {
    const isSequence = lines.length > 1 && lines.every((line, index) => line.startsWith(`${index + 1} `));
    return isSequence ? lines.map(line => line.replace(/^\d+ /, '')) : lines;
}

export function parseIngredients(text: string): string[] {
    return removeListMarkers(splitLines(text, INGREDIENTS_HEADING));
}

export function parseSteps(text: string): string[] {
    const lines = splitLines(text, METHOD_HEADING).filter(line => !/^\d{1,2}$/.test(line));
    return removeListMarkers(removeSequenceNumbers(lines));
}
