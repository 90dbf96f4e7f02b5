import type { User } from '@parish/contract';
import { createContext, use } from 'react';

export const UserContext = createContext<User | null>(null);

export function useUser(): User {
  const user = use(UserContext);
  if (!user) throw new Error('useUser is for pages behind sign-in');
  return user;
}
