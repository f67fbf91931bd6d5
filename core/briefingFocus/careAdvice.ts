import type { AdviceByAge } from './adviceByAge';

export const CARE_ADVICE = {
  sleep: [
    {
      fromMonths: 0,
      text: {
        tr: 'Bu yaşta program değil, işaretler önemlidir. Esnediğinde ya da bakışını kaçırdığında uykuya geçin. Her uykuda sırtüstü, kendi boş yatağında ve sizin odanızda yatsın.',
        en: 'Cues matter more than a schedule at this age. Start settling at the first yawn or glazed look. Every sleep is on the back, in a clear cot in your room.',
      },
    },
    {
      fromMonths: 4,
      text: {
        tr: 'Bu akşam 20 dakikalık bir rutin deneyin: beslenme, bez, ninni, yatak. Gece kıpırdandığında kısa bir an dinleyin; bazen kendiliğinden yeniden dalar.',
        en: 'Try a 20-minute routine tonight: feed, diaper, lullaby, cot. When your baby stirs at night, listen for a moment first; sometimes sleep returns by itself.',
      },
    },
    {
      fromMonths: 12,
      text: {
        tr: 'Uyanma ve yatma saatini her gün aynı tutun. Akşam uykuya direniyorsa gündüz uykusunu biraz öne çekin; son bir saati ekransız ve loş geçirin.',
        en: 'Keep waking time and bedtime the same each day. If bedtime is a fight, move the nap a little earlier, and make the last hour dim and screen-free.',
      },
    },
    {
      fromMonths: 36,
      text: {
        tr: 'Uyku rutinini birlikte resimlerle çizin; su ve tuvalet de içinde olsun. Yataktan kalkarsa az konuşarak, sakince geri götürün.',
        en: 'Draw the bedtime routine together, with water and the toilet built in. If your child gets up, walk them back calmly and with few words.',
      },
    },
  ],
  feeding: [
    {
      fromMonths: 0,
      text: {
        tr: 'Aranması, ağzını açması ve ellerini emmesi erken açlık işaretleridir; ağlamasını beklemeyin. İlk 6 ay anne sütü ya da mama yeter, su gerekmez.',
        en: 'Rooting, an open mouth and hand-sucking are early hunger cues, so feed before the crying starts. Breast milk or formula is all that is needed for 6 months, with no water.',
      },
    },
    {
      fromMonths: 6,
      text: {
        tr: 'Süte devam ederken günde 2–3 küçük öğün sunun ve kıvamı yavaş yavaş koyulaştırın. Alerjenleri tek tek, az miktarda deneyip ek gıda rehberinde işaretleyin.',
        en: 'Alongside milk, offer 2–3 small meals a day and thicken the texture bit by bit. Try allergens one at a time in small amounts, and mark them in the food guide.',
      },
    },
    {
      fromMonths: 12,
      text: {
        tr: 'Üç dört öğün ve bir iki ara öğün yeterlidir. Birlikte, ekransız yiyin. Tek bir öğüne değil, haftanın tamamında ne yediğine bakın.',
        en: 'Three or four meals and one or two snacks are enough. Eat together without screens. Judge by the whole week, not by a single meal.',
      },
    },
    {
      fromMonths: 36,
      text: {
        tr: 'Tabağına sevdiği bir şeyin yanında yeni bir tat koyun ve kendi almasına izin verin. Tatlıyı ödül yapmayın; içecek olarak su verin.',
        en: 'Put one new taste beside a favourite, and let your child serve themselves. Do not make sweets a reward, and offer water to drink.',
      },
    },
  ],
  wellbeing: [
    {
      fromMonths: 0,
      text: {
        tr: 'Bugün bir işi başkasına devredin ve o sürede uzanın. İlk günlerde ağlamaklı olmak sık görülür; mutsuzluk ya da kaygı iki haftayı geçerse aile hekiminizle konuşun.',
        en: 'Hand one job to someone else today and lie down for that time. Tearfulness is common at first; if low mood or anxiety lasts over two weeks, talk to your family doctor.',
      },
    },
    {
      fromMonths: 4,
      text: {
        tr: 'Bölünen uykunun yorgunluğu birikir. Bu hafta bir sabahı bir yakınınıza bırakın ve her gün kısa bir süre dışarı çıkın. Hiçbir şeyden keyif alamıyorsanız aile hekiminize söyleyin.',
        en: 'Months of broken sleep add up. Ask someone to cover one morning this week, and get outdoors briefly each day. Tell your family doctor if nothing feels enjoyable.',
      },
    },
    {
      fromMonths: 12,
      text: {
        tr: 'Sabrınızın tükenmesi kötü bir ebeveyn olduğunuzu değil, molaya ihtiyacınız olduğunu gösterir. Bugün kendinize on dakika ayırın. Sesiniz yükseldiyse sarılıp özür dilemek ilişkiyi onarır.',
        en: 'Running out of patience means you need a break, not that you are a bad parent. Take ten minutes for yourself today. If you have shouted, a hug and a sorry repair a lot.',
      },
    },
  ],
} satisfies Record<string, AdviceByAge>;
