// The browser preview's entry point: the app with a stand-in for each device service.

import React from 'react';
import { createRoot } from 'react-dom/client';
import { App } from '../../App';
import { loadFonts } from './fonts';
import { createBrowserServices } from './services';

const config = {
  apiUrl: API_URL,
  termsUrl: `${API_URL}/privacy`,
  privacyUrl: `${API_URL}/privacy`,
};

async function startPreview(): Promise<void> {
  const [services] = await Promise.all([createBrowserServices(), loadFonts()]);
  createRoot(document.getElementById('root')!).render(
    <App services={services} config={config} />,
  );
}

startPreview();
