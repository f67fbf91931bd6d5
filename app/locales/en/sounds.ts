export const sounds = {
  title: 'Soothing sounds',
  subtitle: 'Rain, shush and white noise',
  nowPlaying: 'Playing: {{name}}',
  names: {
    whiteNoise: 'White noise',
    brownNoise: 'Brown noise',
    rain: 'Rain',
    shush: 'Shush',
    heartbeat: 'Heartbeat',
  },
  play: '{{name}}, play',
  stop: '{{name}}, stop',
  playbackFailed: "The sound couldn't be played. Please try again.",
  volume: 'Volume',
  timer: 'Turn off after',
  noTimer: 'Never',
  advice:
    'The sound keeps playing when the screen is locked. Keep the volume low and the phone well away from the cot.',
};
