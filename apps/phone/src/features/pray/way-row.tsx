import { useRouter } from 'expo-router';
import { Row } from '../../ui/row';
import type { Way } from './searchable-ways';

export function WayRow({ way: { icon, title, detail, href } }: { way: Way }) {
  const router = useRouter();

  return <Row icon={icon} title={title} detail={detail} onPress={() => router.navigate(href)} />;
}
