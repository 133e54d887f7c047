// A phone app carries its own files, and the system never clears its documents.

export const keepAppOffline = async () => {}

export const storageNeedsInstall = async () => false
