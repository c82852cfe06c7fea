import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { Root } from '@/components/app/Root';
import { startApp } from '@/services/app';
import { device } from '@/services/device';

// Once, and outside React, since a walk goes on being recorded with no screen.
const starting = startApp(device);
device.pocket?.listen(async (readings) => (await starting).walk.takeBatch(readings));

registerRootComponent(() => createElement(Root, { starting }));
