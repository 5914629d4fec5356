import { registerRootComponent } from 'expo';
import createApp from './App.js';
import { adapters } from './device/adapters.js';

registerRootComponent(createApp(adapters));
