/** Example: "#1,204". */
export function formatRank(rank: number): string {
    return `#${rank.toLocaleString('en-US')}`;
}
