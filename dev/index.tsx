import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { Root } from '@/root';
import { emulateFontScale } from './font-scale';
import { createPreviewServices } from './preview-services';
import './preview.css';

const services = createPreviewServices();

const fontScale = localStorage.getItem('preview.fontScale');
if (fontScale) emulateFontScale(Number(fontScale));

function Preview() {
  return <Root services={services} />;
}

registerRootComponent(Preview);
