// The web loads screens on demand, and React then holds each nested one back for up to 300 ms.
// These come with the first script, so that opening the shop or a product waits for neither.
import '../app/_layout';
import '../app/index';
import '../app/(auth)/_layout';
import '../app/(auth)/welcome';
import '../app/(tabs)/_layout';
import '../app/(tabs)/(shop,search,cart,orders,account)/_layout';
import '../app/(tabs)/(shop)/shop';
import '../app/(tabs)/(shop,search,cart,orders,account)/store/[id]';
import '../app/(tabs)/(shop,search,cart,orders,account)/product/[id]';
