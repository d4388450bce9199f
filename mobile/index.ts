import { registerRootComponent } from 'expo';
import { Root } from '@/app/Root';
import { listenForLinks } from '@/services/device/links';

listenForLinks();
registerRootComponent(Root);
