import { expect, test } from "vitest"
import { listNameKeys } from "./nameKey.ts"

const SPELLINGS = `
  محمد: Mohamed, Mohammed, Muhammad, Mo7amed | أحمد: Ahmed, Ahmad, A7med | محمود: Mahmoud, Mahmood
  مصطفى: Mostafa, Mustafa, Moustafa | يوسف: Youssef, Yousef, Yousuf | إبراهيم: Ibrahim, Ebraheem
  عبد الرحمن: Abdelrahman, Abd El Rahman, Abdul Rahman, عبدالرحمن | عبد الله: Abdallah, Abdullah
  علي: Ali, Aly, 3ali | عمر: Omar | عمرو: Amr | خالد: Khaled, 5aled | طارق: Tarek, Tareq
  كريم: Karim, Kareem | شريف: Sherif, Cherif | حسن: Hassan, Hasan | حسين: Hussein, Hossein
  هشام: Hesham, Hisham | إسلام: Eslam, Islam | زياد: Ziad, Zeyad | وليد: Walid, Waleed | مينا: Mina
  فتحي: Fathy, Fathi | عثمان: Osman, Othman | صلاح: Salah | صالح: Saleh | سامح: Sameh | علاء: Alaa
  منى: Mona | هدى: Hoda, Huda | ندى: Nada | سارة: Sara, Sarah | فاطمة: Fatma, Fatema | هبة: Heba
  مريم: Mariam, Maryam | ياسمين: Yasmine, Yasmeen | نور: Nour, Noor | نورهان: Nourhan | آية: Aya
  شيماء: Shaimaa, Shimaa | دينا: Dina | رنا: Rana | ريم: Reem | إيمان: Eman, Iman | دعاء: Doaa
  السيد: Elsayed, El Sayed, Sayed | النجار: El-Naggar, Al Najjar | الشاذلي: Elshazly | غنيم: Ghoneim
  جرجس: Gerges | فاروق: Farouk | عادل: Adel | نبيل: Nabil | جمال: Gamal, Jamal | سعيد: Saeed, Said`
  .trim()
  .split(/\s*[|\n]\s*/)
  .map((entry) => entry.split(/[:,] /))

test.each(SPELLINGS)("gives every spelling of %s the same keys", (arabicName, ...spellings) => {
  expect(spellings.map(listNameKeys)).toEqual(spellings.map(() => listNameKeys(arabicName)))
})

test.each([
  ["Mohamed", "Mahmoud"],
  ["Ahmed", "Hamed"],
  ["Mona", "Mina"],
  ["Hassan", "Hussein"],
  ["Samar", "Samir"],
  ["Ali", "Alaa"],
])("tells %s from %s", (firstName, secondName) => {
  expect(listNameKeys(firstName)).not.toEqual(listNameKeys(secondName))
})
