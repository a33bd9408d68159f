import { Picture, type PictureProps } from '../../../components/guide/Picture';
import { useServices } from '../../../context/hooks';
import { useLinks } from './useLinks';

/** The picture at the top of a page. */
export function Hero(props: PictureProps) {
  const { serverUrl } = useServices().device;
  return <Picture {...props} serverUrl={serverUrl} onOpenSource={useLinks().website} />;
}
