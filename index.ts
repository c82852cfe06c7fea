import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { Root } from '@/components/app/Root';
import { device } from '@/services/device';

registerRootComponent(() => createElement(Root, { device }));
