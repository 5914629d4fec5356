const MIB = 1024 * 1024;

export const LIMITS = {
    payloadBytes: 3 * MIB,
    requestBytes: 8 * MIB,
    batchChanges: 1000,
    pageRecords: 1000,
    pageBytes: 4 * MIB,
    waitSeconds: 25,
    notebookBytes: 1024 * MIB,
    notebookRecords: 200_000,
    notebookDevices: 1000,
    transferBytes: 32 * MIB,
};
