import type { AdviceByAge } from './adviceByAge';

export const DEVELOPMENT_ADVICE = {
  movement: [
    {
      fromMonths: 0,
      text: {
        tr: 'Her bez değişiminden sonra, uyanıkken bir iki dakika yüzüstü oynayın. Başını iki yana da çevirmesi için ona farklı yönlerden seslenin.',
        en: 'Add a minute or two of awake tummy time after each diaper change. Talk from both sides so that the head turns each way.',
      },
    },
    {
      fromMonths: 4,
      text: {
        tr: 'En iyi alıştırma yerde serbest oyundur. Ana kucağında geçen süreyi kısaltın; oyuncakları uzanması ya da dönmesi gereken yerlere koyun.',
        en: 'Free play on the floor is the best practice. Cut down time in seats, and place toys where a reach or a roll is needed.',
      },
    },
    {
      fromMonths: 9,
      text: {
        tr: 'Tutunabileceği sağlam, alçak eşyalar ve çıplak ayakla dolaşacağı güvenli bir alan hazırlayın. Ellerinden tutup yürütmek yerine kendi denemesine fırsat verin.',
        en: 'Provide low, sturdy furniture to hold and a safe space to roam barefoot. Leave room for solo attempts instead of always leading by the hands.',
      },
    },
    {
      fromMonths: 24,
      text: {
        tr: 'Her gün koşacağı, tırmanacağı ve zıplayacağı bir zaman ayırın. Hamur, boya ve düğmeler de el kaslarını çalıştırır.',
        en: 'Make time each day for running, climbing and jumping. Dough, crayons and buttons give the hands their own workout.',
      },
    },
  ],
  talking: [
    {
      fromMonths: 0,
      text: {
        tr: 'Altını değiştirirken ve beslerken yüzüne bakarak konuşun. Çıkardığı her sesi söz sayıp yanıtlayın, sonra ona sıra verin.',
        en: 'Talk face to face during changes and feeds. Treat every sound as a remark: answer it, then leave a turn.',
      },
    },
    {
      fromMonths: 6,
      text: {
        tr: 'Hecelerini tekrar edin, baktığı şeyin adını söyleyin ve sözlerinize hareket ekleyin. Aynı kitabı ve şarkıyı yinelemek öğrenmeyi kolaylaştırır.',
        en: 'Echo the babble, name what your baby looks at, and add gestures to your words. The same book and song, again and again, make learning easier.',
      },
    },
    {
      fromMonths: 12,
      text: {
        tr: 'Soru sormaktan çok anlatın. İki şeyi gösterip seçtirin ve söylediğini bir sözcük ekleyerek tekrarlayın. Arka planda televizyon kapalı olsun.',
        en: 'Comment more than you quiz. Hold up two things to choose from, and repeat what is said with one word added. Keep background television off.',
      },
    },
    {
      fromMonths: 36,
      text: {
        tr: 'Günün bir anını anlatmasını isteyin ve sözünü kesmeden dinleyin. Yanlışını düzeltmek yerine doğrusunu kendi cümlenizde kullanın.',
        en: 'Ask about one moment of the day and listen without interrupting. Instead of correcting a slip, use the right form in your reply.',
      },
    },
  ],
  feelings: [
    {
      fromMonths: 0,
      text: {
        tr: 'Sırayla açlığa, bezine, sıcaklığa ve yorgunluğa bakın. Her yatıştırma yolunu birkaç dakika deneyin. Bunalırsanız onu yatağına bırakıp soluklanın; asla sarsmayın.',
        en: 'Check hunger, diaper, temperature and tiredness in turn. Give each way of soothing a few minutes. If it gets too much, use the cot and take a breather; never shake a baby.',
      },
    },
    {
      fromMonths: 6,
      text: {
        tr: 'Size yapışması güvenli bağlandığını gösterir; kucak şımartmaz. Ce-e oyunu ve kısa ayrılıklar, gidince geri geldiğinizi öğretir.',
        en: 'Clinging is a sign of attachment, and cuddles do not spoil. Peekaboo and short separations teach that you come back.',
      },
    },
    {
      fromMonths: 12,
      text: {
        tr: 'Öfke en çok açken ve yorgunken patlar. Geçişleri önceden haber verin. Kriz anında yanında kalın, duygusunu söyleyin ve sınırı sakince koruyun.',
        en: 'Tantrums come most with hunger and tiredness. Give notice before a change. In the storm, stay near, name the feeling and hold the limit calmly.',
      },
    },
    {
      fromMonths: 36,
      text: {
        tr: 'Her gün on dakika, oyunu onun yönettiği baş başa bir zaman ayırın. Zor bir anı sakinleştikten sonra konuşun ve bir dahaki sefer için birlikte plan yapın.',
        en: 'Give ten minutes a day of one-to-one play that your child leads. Talk over a hard moment once calm has returned, and plan for next time together.',
      },
    },
  ],
} satisfies Record<string, AdviceByAge>;
