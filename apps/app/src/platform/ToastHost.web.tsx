import { Toaster } from 'burnt/web';

export function ToastHost() {
  return <Toaster position="top-center" theme="system" />;
}
