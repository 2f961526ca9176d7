// Runs in the page before the app. It records what reaches the speaker, and
// lets a test move the audio clock on so that a run need not take a minute.
{
  const RECORDER = `registerProcessor('recorder', class extends AudioWorkletProcessor {
    process([[left = new Float32Array(128), right = left]]) {
      this.port.postMessage([left.filter((_, i) => i % 4 === 0), right.filter((_, i) => i % 4 === 0)]);
      return true;
    }
  })`;
  const probe = (window.probe = {
    contexts: [],
    left: [],
    right: [],
    sampleRate: 0,
  });
  const Context = window.AudioContext;
  const { connect } = AudioNode.prototype;
  const clock = Object.getOwnPropertyDescriptor(
    BaseAudioContext.prototype,
    'currentTime',
  );

  window.AudioContext = class extends Context {
    skippedSec = 0;

    constructor(options) {
      if (probe.broken) throw new Error('No audio device');
      super(options);
      probe.contexts.push(this);
      Object.assign(probe, {
        left: [],
        right: [],
        sampleRate: this.sampleRate / 4,
      });
      const script = URL.createObjectURL(
        new Blob([RECORDER], { type: 'text/javascript' }),
      );
      this.recorder = this.audioWorklet.addModule(script).then(() => {
        const recorder = new AudioWorkletNode(this, 'recorder');
        const { left, right } = probe;
        recorder.port.onmessage = ({ data }) => {
          left.push(...data[0]);
          right.push(...data[1]);
        };
        connect.call(recorder, this.destination);
        return recorder;
      });
    }

    async resume() {
      await this.recorder;
      return super.resume();
    }

    get currentTime() {
      return clock.get.call(this) + this.skippedSec;
    }
  };

  AudioNode.prototype.connect = function (target, ...rest) {
    if (target instanceof AudioDestinationNode) {
      this.context.recorder.then((recorder) => connect.call(this, recorder));
    }
    return connect.call(this, target, ...rest);
  };
}
