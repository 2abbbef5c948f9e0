const NOTE_SECONDS = 0.18;
let audio;

/** Plays these pitches, in hertz. A browser stays silent until the page has been tapped or typed on. */
export function play(...pitches) {
  if (!maySound()) return;
  audio ??= new AudioContext();
  void audio.resume();
  for (const [index, frequency] of pitches.entries()) {
    const note = new OscillatorNode(audio, { frequency, type: 'triangle' });
    note.connect(new GainNode(audio, { gain: 0.4 })).connect(audio.destination);
    note.start(audio.currentTime + index * NOTE_SECONDS);
    note.stop(audio.currentTime + (index + 1) * NOTE_SECONDS);
  }
}

export const maySound = () => navigator.userActivation?.hasBeenActive ?? true;
