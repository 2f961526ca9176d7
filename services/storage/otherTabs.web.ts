import type { Tabs } from './otherTabs';

const channel = new BroadcastChannel('pileup-storage');

export const otherTabs: Tabs = {
  tell: (topic, detail) => channel.postMessage({ topic, detail }),

  listen(topic, listener) {
    const hear = ({ data }: MessageEvent): void => {
      if (data.topic === topic) listener(data.detail);
    };
    channel.addEventListener('message', hear);
    return () => channel.removeEventListener('message', hear);
  },
};
