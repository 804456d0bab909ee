import { type ComponentType, type ReactElement, useEffect, useState } from 'react';
import { LoadingScreen } from '../ui/loading-screen';
import { recoverFocus } from './recover-focus';

export interface OnDemand<Props> {
  (props: Props): ReactElement;
  preload(): Promise<unknown>;
}

/**
 * A screen whose code is fetched when it is first wanted. React's own `lazy` would hold every such
 * screen back for 300 ms, even one that has been fetched already.
 */
export function onDemand<Props extends object>(
  load: () => Promise<ComponentType<Props>>,
): OnDemand<Props> {
  let loaded: ComponentType<Props> | undefined;

  async function preload(): Promise<ComponentType<Props>> {
    loaded ??= await load();
    return loaded;
  }

  function Loader(props: Props): ReactElement {
    const [Screen, setScreen] = useState(() => loaded);
    const [failure, setFailure] = useState<Error>();
    useEffect(() => {
      if (Screen) recoverFocus();
      else preload().then((screen) => setScreen(() => screen), setFailure);
    }, [Screen]);
    if (failure) throw failure;
    return Screen ? <Screen {...props} /> : <LoadingScreen />;
  }

  return Object.assign(Loader, { preload });
}
