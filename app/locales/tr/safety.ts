import type { safety as english } from '../en/safety';

export const safety: typeof english = {
  call: { '112': '112’yi ara', '114': '114’ü ara', '183': 'ALO 183’ü ara' },
  callFailed:
    'Bu cihaz aramayı başlatamadı. Herhangi bir telefondan {{phoneNumber}} numarasını arayın.',
};
