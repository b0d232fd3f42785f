/** The release entry. A publisher adds `push` and `billing` here: see docs/app.md. */
import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import App from './App';
import platform from './phonePlatform';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl)
  throw new Error('Set EXPO_PUBLIC_API_URL to the address of the server, and build again.');

registerRootComponent(() => createElement(App, { apiUrl, platform }));
