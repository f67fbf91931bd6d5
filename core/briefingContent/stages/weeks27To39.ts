import type { Passage } from '../passage';

export const WEEKS_27_TO_39: Passage[] = [
  {
    title: { tr: 'İlk tatlar', en: 'First tastes' },
    text: {
      tr: 'Altıncı ay dolunca günde birkaç kaşıkla başlayabilirsiniz. Ana besini hâlâ süttür. Tuz ve şeker eklemeyin; bal 1 yaşını bekler.',
      en: 'From six months, a few spoonfuls a day are a fine start. Milk is still the main food. Add no salt or sugar, and keep honey until age 1.',
    },
  },
  {
    title: { tr: 'Demir önem kazanıyor', en: 'Iron matters now' },
    text: {
      tr: 'Doğumdan gelen demir deposu azalıyor. Her gün et, yumurta ya da mercimek gibi bir kaynak sunun. Kakasının rengi ve kıvamı değişebilir.',
      en: 'The iron stored at birth is running low. Offer a source such as meat, egg or lentils each day. Expect stools to change in colour and firmness.',
    },
  },
  {
    title: { tr: 'İlk diş görünebilir', en: 'A first tooth may appear' },
    text: {
      tr: 'Genellikle önce alt ön dişler çıkar; zamanı bebekten bebeğe çok değişir. Serin bir diş kaşıyıcı rahatlatır. 38 °C ve üzeri ateşi dişe bağlamayın.',
      en: 'The lower front teeth usually come first, and timing varies widely. A cool teether soothes. Never put 38 °C or more down to teething.',
    },
  },
  {
    title: { tr: 'Elden ele geçiriyor', en: 'From hand to hand' },
    text: {
      tr: 'Oyuncağı çevirip öbür eline almayı deniyor. Öğünlerde açık bardaktan birkaç yudum su da yeni bir beceri olabilir.',
      en: 'Toys get turned over and passed between the hands. Sips of water from an open cup at meals can be another new skill.',
    },
  },
  {
    title: { tr: 'Heceler başlıyor', en: 'Syllables begin' },
    text: {
      tr: '“Ba”, “da”, “ma” gibi sesler duyabilirsiniz. Gün boyunca yaptıklarınızı anlatmanız ona bol bol örnek verir.',
      en: 'You may hear “ba”, “da” or “ma”. Talking through what you do all day gives plenty to copy.',
    },
  },
  {
    title: { tr: 'Elleri serbest oturuyor', en: 'Sitting with free hands' },
    text: {
      tr: 'Dengesi geliştikçe otururken oynayabiliyor. Doğrulmaya başlamadan yatağının tabanını alçaltın.',
      en: 'Better balance frees the hands for play while sitting. Lower the cot base before pulling up begins.',
    },
  },
  {
    title: { tr: 'Gündüz uykuları toparlanıyor', en: 'Naps are settling' },
    text: {
      tr: 'Pek çok bebek bu aylarda üç gündüz uykusundan ikiye geçer. Son uykuyu atladığı günlerde onu biraz erken yatırın.',
      en: 'Many babies move from three naps to two in these months. On days when the last nap is skipped, bring bedtime a little earlier.',
    },
  },
  {
    title: { tr: 'Pütürlere geçiş', en: 'Moving on to lumps' },
    text: {
      tr: 'Çatalla ezilmiş yemekler ve yumuşak parmak besinler çiğnemeyi öğretir. Sesli öğürme sık görülür; boğulma ise sessizdir. Yerken hep yanında olun.',
      en: 'Fork-mashed meals and soft finger foods teach chewing. Noisy gagging is common; choking is silent. Always stay close during meals.',
    },
  },
  {
    title: { tr: 'Harekete geçiyor', en: 'On the move' },
    text: {
      tr: 'Yuvarlanarak, sürünerek ya da geri geri giderek yol alabilir. Yere onun gözünden bakın: pilleri, mıknatısları ve kabloları kaldırın.',
      en: "Rolling, shuffling or sliding backwards all count as travel. Check the floor from your baby's height for batteries, magnets and cables.",
    },
  },
  {
    title: { tr: 'Yabancılara temkinli', en: 'Wary of strangers' },
    text: {
      tr: 'Tanımadığı birini görünce size sokulabilir. Bu, yakınlarını ayırt ettiğini gösterir. Kucaktan kucağa vermeden önce alışmasını bekleyin.',
      en: 'A new face may send your baby burrowing into you. It shows that close people are now special. Allow time before handing over for cuddles.',
    },
  },
  {
    title: { tr: 'Kaybolanı arıyor', en: 'Looking for what vanished' },
    text: {
      tr: 'Görmediği şeylerin yok olmadığını anlamaya başlıyor. Kaşığı atıp ardından bakması yaramazlık değil, bir deneydir.',
      en: 'Things out of sight still exist, and your baby is finding that out. Dropping the spoon and peering after it is an experiment, not mischief.',
    },
  },
  {
    title: { tr: 'Sizden ayrılmak zor', en: 'Goodbyes are harder' },
    text: {
      tr: 'Odadan çıktığınızda ağlayabilir, gece sizi daha çok arayabilir. Gizlice gitmek yerine kısa ve hep aynı biçimde vedalaşın.',
      en: 'Leaving the room may bring tears, and nights may need more reassurance. A short, familiar goodbye works better than slipping away.',
    },
  },
  {
    title: { tr: 'Adını tanıyor', en: 'Knowing that name' },
    text: {
      tr: 'Seslendiğinizde dönüp bakabilir, kucak için kollarını kaldırabilir. Seslere tepki vermediğini düşünüyorsanız doktorunuza söyleyin.',
      en: 'Your baby may turn when called and lift both arms to be picked up. Tell your doctor if sounds seem to get no response.',
    },
  },
];
