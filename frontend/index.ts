import { registerRootComponent } from 'expo';
import { App } from '@/app/app';
import '@/styles/fonts';
import { startApp } from '@/utils/start-app';

void startApp();
registerRootComponent(App);
