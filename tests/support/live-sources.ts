import type { LiveSource } from '@/lib/use-live-query';

export function buildLiveSource<Data>(data: Data): LiveSource<Data> {
  return (onData) => {
    onData(data);
    return () => undefined;
  };
}

export function buildFailingLiveSource<Data>(error: Error): LiveSource<Data> {
  return (_onData, onError) => {
    onError(error);
    return () => undefined;
  };
}
