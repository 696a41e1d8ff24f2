/** Repeats `runBatch` for as long as it returns true, which means that more work may remain. */
export async function runBatches(runBatch: () => Promise<boolean>): Promise<void> {
    let hasMoreWork = true;
    while (hasMoreWork) {
        hasMoreWork = await runBatch();
    }
}
