import Images from 'lucide-react-native/icons/images';
import { GalleryScreen } from './GalleryScreen.jsx';
import { StyleSetScreen } from './StyleSetScreen.jsx';

export const GALLERY_TAB = { name: 'Gallery', component: GalleryScreen, icon: Images, link: 'gallery' };

export const GALLERY_SCREENS = [{ name: 'StyleSet', component: StyleSetScreen, link: 'gallery/:styleId' }];
