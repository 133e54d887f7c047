/** Browsers choose the audio route themselves. */
export async function setAudioMode(
  _mode: "playback" | "recording",
): Promise<void> {}
