// The audio library's phone-side classes, bundled for Node by the Makefile.
export { default as AudioBufferSourceNode } from 'react-native-audio-api/src/core/AudioBufferSourceNode';
export { default as AudioContext } from 'react-native-audio-api/src/core/AudioContext';
export { default as GainNode } from 'react-native-audio-api/src/core/GainNode';
export { default as OscillatorNode } from 'react-native-audio-api/src/core/OscillatorNode';
export { default as StereoPannerNode } from 'react-native-audio-api/src/core/StereoPannerNode';
