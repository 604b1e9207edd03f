// A role says what the other figure is to this one. Labels are "simplified|traditional|English".

export const RELATION_TYPES = ['kin', 'ruler_minister', 'teacher_friend'];

const defineRole = (type, inverse, neutral, male = neutral, female = neutral) => ({
  type,
  inverse,
  labels: { neutral, male, female },
});
const kin = (...definition) => defineRole('kin', ...definition);
const service = (...definition) => defineRole('ruler_minister', ...definition);
const companion = (...definition) => defineRole('teacher_friend', ...definition);

// Closest first within each type.
// prettier-ignore
const ROLES = {
  father: kin('child', '父亲|父親|Father'),
  mother: kin('child', '母亲|母親|Mother'),
  spouse: kin('spouse', '配偶|配偶|Spouse', '丈夫|丈夫|Husband', '妻子|妻子|Wife'),
  consort_of: kin('consort', '伴侣|伴侶|Partner', '夫君|夫君|Husband'),
  child: kin(null, '子女|子女|Child', '儿子|兒子|Son', '女儿|女兒|Daughter'),
  sibling: kin('sibling', '同胞|同胞|Sibling', '兄弟|兄弟|Brother', '姐妹|姐妹|Sister'),
  consort: kin('consort_of', '伴侣|伴侶|Consort', '伴侣|伴侶|Consort', '妃妾|妃妾|Consort'),
  adoptive_parent: kin('adopted_child', '养亲|養親|Adoptive parent', '养父|養父|Adoptive father', '养母|養母|Adoptive mother'),
  adopted_child: kin('adoptive_parent', '养子女|養子女|Adopted child', '养子|養子|Adopted son', '养女|養女|Adopted daughter'),
  grandparent: kin('grandchild', '祖辈|祖輩|Grandparent', '祖辈|祖輩|Grandfather', '祖辈|祖輩|Grandmother'),
  grandchild: kin('grandparent', '孙辈|孫輩|Grandchild', '孙辈|孫輩|Grandson', '孙辈|孫輩|Granddaughter'),
  uncle: kin('nephew', '父辈|父輩|Uncle or aunt', '叔伯|叔伯|Uncle', '姑母|姑母|Aunt'),
  maternal_uncle: kin('sisters_child', '母辈|母輩|Uncle or aunt', '舅父|舅父|Maternal uncle', '姨母|姨母|Maternal aunt'),
  nephew: kin('uncle', '侄辈|姪輩|Nephew or niece', '侄子|姪子|Nephew', '侄女|姪女|Niece'),
  sisters_child: kin('maternal_uncle', '甥辈|甥輩|Nephew or niece', '外甥|外甥|Nephew', '外甥女|外甥女|Niece'),
  cousin: kin('cousin', '堂表亲|堂表親|Cousin'),
  parent_in_law: kin('child_in_law', '配偶父母|配偶父母|Parent-in-law', '配偶之父|配偶之父|Father-in-law', '配偶之母|配偶之母|Mother-in-law'),
  child_in_law: kin('parent_in_law', '子女配偶|子女配偶|Child-in-law', '女婿|女婿|Son-in-law', '儿媳|兒媳|Daughter-in-law'),
  ancestor: kin('descendant', '先祖|先祖|Ancestor'),
  descendant: kin('ancestor', '后裔|後裔|Descendant'),
  relative: kin('relative', '亲属|親屬|Relative'),
  ruler: service('minister', '君主|君主|Sovereign'),
  lord: service('subordinate', '主官|主官|Superior'),
  patron: service('protege', '提携者|提攜者|Patron'),
  minister: service('ruler', '臣属|臣屬|Subject'),
  subordinate: service('lord', '部属|部屬|Subordinate'),
  protege: service('patron', '受提携者|受提攜者|Protégé', '受提携者|受提攜者|Protégé', '受提携者|受提攜者|Protégée'),
  teacher: companion('student', '老师|老師|Teacher'),
  student: companion('teacher', '学生|學生|Student'),
  friend: companion('friend', '友人|友人|Friend'),
  classmate: companion('classmate', '同窗|同窗|Fellow student'),
  associate: companion('associate', '同道|同道|Associate'),
};

export const RELATION_ROLES = Object.keys(ROLES);

const LABEL_INDEXES = { 'zh-Hans': 0, 'zh-Hant': 1, en: 2 };

export const getRelationType = role => ROLES[role].type;

/** Returns the role of the other side. `child` has two inverses, so it is never the stated side of a pair. */
export const getInverseRole = role => ROLES[role].inverse;

/** Orders roles by type, then closest first. */
export const compareRoles = (first, second) => RELATION_ROLES.indexOf(first) - RELATION_ROLES.indexOf(second);

/** `gender` is that of the figure that holds `role`: 'male', 'female' or null. */
export function getRelationLabel(role, gender, language) {
  return ROLES[role].labels[gender ?? 'neutral'].split('|')[LABEL_INDEXES[language]];
}
