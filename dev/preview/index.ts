import './preview.css';

import { registerApp } from '@/app';

import { registerFonts } from './fonts';
import { isDesktopWindow, showPhoneFrame } from './phoneFrame';
import { createPreviewDependencies } from './previewDependencies';

if (isDesktopWindow()) {
  showPhoneFrame();
} else {
  registerFonts();
  registerApp(createPreviewDependencies());
}
