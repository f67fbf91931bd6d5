import { loadAsync as loadFonts } from 'expo-font';
import { useEffect, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { NightSky } from '@/components/brand/NightSky';
import { Card, SwitchRow } from '@/components/ui';
import { FONT_ASSETS } from '@/constants/fonts';
import { i18n, initializeI18n, useLanguage } from '@/locales/i18n';
import { WatchFace } from './WatchFace';
import { connectToPhone, setPhoneUnreachable, useWatchStore } from './watchStore';

const SWITCH_TEXTS = {
  en: {
    label: 'Phone out of reach',
    hint: 'Taps wait on the watch until the phone is back. The phone is the app in another tab.',
  },
  tr: {
    label: 'Telefon uzakta',
    hint: 'Kayıtlar, telefon dönene kadar saatte bekler. Telefon, diğer sekmedeki uygulamadır.',
  },
};

function WatchSimulator() {
  const language = useLanguage();
  const phoneLanguage = useWatchStore((state) => state.snapshot?.language);
  const isPhoneUnreachable = useWatchStore((state) => state.isPhoneUnreachable);

  useEffect(() => connectToPhone(), []);
  useEffect(() => {
    if (phoneLanguage) void i18n.changeLanguage(phoneLanguage);
  }, [phoneLanguage]);

  return (
    <ScrollView contentContainerClassName="grow items-center justify-center gap-6 p-4">
      <View className="h-[324px] w-[264px] overflow-hidden rounded-[56px] border-[10px] border-black">
        <NightSky />
        <View className="flex-1 justify-center gap-1 px-3">
          <WatchFace />
        </View>
      </View>
      <Card className="w-full max-w-column">
        <SwitchRow
          {...SWITCH_TEXTS[language]}
          value={isPhoneUnreachable}
          onChange={setPhoneUnreachable}
        />
      </Card>
    </ScrollView>
  );
}

/** The page at /watch. It opens neither the session nor the database. */
export function WatchPage() {
  const [isReady, setIsReady] = useState(false);
  useEffect(() => {
    void Promise.all([initializeI18n(), loadFonts(FONT_ASSETS)]).then(() => setIsReady(true));
  }, []);
  return isReady && <WatchSimulator />;
}
