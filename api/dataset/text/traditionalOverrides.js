// Corrections to OpenCC's simplified-to-traditional conversion.

const parsePairs = text =>
  text
    .trim()
    .split(/\s+/)
    .map(pair => pair.split(':'));

/** The form that an ambiguous character takes inside a name, unless a phrase below says otherwise. */
export const NAME_CHARACTERS = new Map(
  parsePairs(`
    范:范 岳:岳 于:于 朴:朴 余:余 干:干 游:游 里:里 后:后 云:雲 冲:沖 钟:鍾 锺:鍾 郁:郁 涂:涂 咸:咸 种:种 丑:丑
    谷:谷 姜:姜 沈:沈 党:党 向:向 曲:曲 斗:斗 台:台 松:松 发:發 历:曆 复:復 准:准 采:采 托:托 布:布 卜:卜 占:占
    征:徵 志:志 周:周 朱:朱 秋:秋 家:家 蒙:蒙 胡:胡 面:面 表:表 克:克 困:困 栗:栗 凌:凌 杰:傑 升:升 昆:昆 须:須
    合:合 回:回 才:才 千:千 万:萬 叶:葉 御:御 佑:佑 佣:傭 尸:尸 舍:舍 卷:卷 伙:伙 借:借 致:致 出:出 折:折
    暅:暅
  `),
);

/** Phrases with a fixed traditional form, in names and in running text. Both forms have the same length. */
export const PHRASES = new Map(
  parsePairs(`
    征和:征和 子云:子雲 字子云:字子雲 孔子云:孔子云 老子云:老子云
    后主:後主 后废帝:後廢帝 后少帝:後少帝 后村:後村 后山:後山 后元:後元 后庄公:後莊公 太后:太后 皇后:皇后 王后:王后
    独孤后:獨孤后 萧后:蕭后 吕后:呂后 武后:武后 韦后:韋后 贾后:賈后 窦后:竇后 甄后:甄后 郭后:郭后 邓后:鄧后
    冯后:馮后 长孙后:長孫后 述律后:述律后 小周后:小周后 大周后:大周后 废后:廢后 贤后:賢后
    后妃:后妃 后位:后位 后族:后族 后党:后黨 称王后:稱王後 封王后:封王後 后退:後退 后来:後來
    徐干:徐幹 韩干:韓幹 高干:高幹 蒋干:蔣幹 傅干:傅幹 黄干:黃榦 张元干:張元幹 完颜宗干:完顏宗幹
    徐干学:徐乾學 李承干:李承乾 文征明:文徵明 魏征:魏徵 征侧:徵側 征贰:徵貳 征夷:征夷 征西:征西 征南:征南 征东:征東 征北:征北
    征服:征服 远征:遠征 季历:季歷 历山:歷山 亚历:亞歷 万俟:万俟 叶公:葉公 钟山:鍾山 钟离:鍾離 林则徐:林則徐
    天台:天台 台湾:臺灣 澹台:澹臺 云台:雲臺 秃发:禿髮 金发:金髮 美发:美髮 红胡子:紅鬍子 大胡子:大鬍子 斗士:鬥士 斗伯比:鬥伯比
    咸丰:咸豐 咸阳:咸陽 咸宁:咸寧 咸和:咸和 咸康:咸康 咸安:咸安 咸亨:咸亨 咸通:咸通 咸平:咸平 咸淳:咸淳 咸熙:咸熙
    准噶尔:準噶爾 寇准:寇準 范阳:范陽 范氏:范氏 岳家军:岳家軍 岳麓:嶽麓 南岳:南嶽 于阗:于闐 单于:單于
    公干:公幹 子干:子幹 斗子文:鬥子文 斗谷於菟:鬥穀於菟 红发:紅髮 小斗:小斗 被发配:被發配 贺拔岳:賀拔岳 范旭东:范旭東
    万里:萬里 千里:千里 八里桥:八里橋 忽里勒台:忽里勒台 里海:裏海 古里:古里 马里:馬里 赫里:赫里 库里:庫里 查里:查里
    改历:改曆 历法:曆法 制度:制度 制定:制定 列克星敦:列克星敦
  `),
);

/** Each pattern matches one simplified character, in a context that fixes its traditional form. */
export const CONTEXT_RULES = [
  // "Empress" after a verb of investiture, which OpenCC reads as "after".
  [/(?<=为|[再册]立)后(?=[，。；、）]|$)/g, '后'],
  // "Campaign", unless a neighbour makes it "levy", "summon" or "sign".
  [/(?<![象特加催横屡应魏献诏辞谢])征(?![税收召发兵调聘求田商用集敛辟粮为])/g, '征'],
  // A transliterated name.
  [/(?<=·)里|里(?=·)/g, '里'],
];

/** 后 before a dynasty name means "Later", in a name too. */
export const LATER_DYNASTY_PATTERN = /^后(?=[汉赵燕秦凉梁唐晋周蜀金])/;
