import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { Root } from '@/root';
import { createPreviewServices } from './preview-services';
import './preview.css';

const services = createPreviewServices();

function Preview() {
  return <Root services={services} />;
}

registerRootComponent(Preview);
